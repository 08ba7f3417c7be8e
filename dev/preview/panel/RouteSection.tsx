import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Choice, FileButton, Row, Section, type DeviceProps } from "./controls";
import { RoutePlayer } from "./routePlayer";
import { createSimulatedRoutes, parseRoutes, type RoutePair } from "./routePairs";

const TICK_MS = 200;

export function RouteSection({ device }: DeviceProps): ReactElement {
  const [routes, setRoutes] = useState(() => createSimulatedRoutes());
  const [player] = useState(() => new RoutePlayer(routes.trail));
  const [loadError, setLoadError] = useState<string | null>(null);
  const { route, t, speed, isPlaying, reachedMarker } = useStore(player.store);

  useEffect(() => {
    let lastTickTime = Date.now();
    const interval = setInterval(() => {
      const elapsedMs = Date.now() - lastTickTime;
      lastTickTime += elapsedMs;
      void player.advance(device, elapsedMs);
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [device, player]);

  function selectRoutes(selectedRoutes: RoutePair): void {
    setRoutes(selectedRoutes);
    setLoadError(null);
    player.moveToStart(selectedRoutes.trail);
  }

  async function loadRecording(file: File): Promise<void> {
    try {
      selectRoutes(parseRoutes(file.name, await file.text()));
    } catch (error) {
      setLoadError(`${file.name} is not a recording: ${error}`);
    }
  }

  const startTime = route.fixes[0].t;
  const endTime = route.fixes[route.fixes.length - 1].t;
  return (
    <Section label="Route">
      <Row label={routes.name}>
        <button onClick={() => selectRoutes(createSimulatedRoutes(routes.seed + 1))}>
          Another
        </button>
        <FileButton label="Load JSON" accept=".json" onPick={loadRecording} />
      </Row>
      {loadError && <p role="alert">{loadError}</p>}
      <Choice
        label="Go to the start of"
        value={route === routes.trail ? "trail" : "walk"}
        options={{ trail: "The trail", walk: "The dog's walk" }}
        onChange={(part) => player.moveToStart(routes[part])}
      />
      <Choice
        label="Speed"
        value={String(speed)}
        options={{ "1": "1×", "5": "5×", "15": "15×", "60": "60×" }}
        onChange={(value) => player.store.setState({ speed: Number(value) })}
      />
      <div className="actions">
        <button
          className="primary"
          disabled={t >= endTime}
          onClick={() => player.setPlaying(!isPlaying)}
        >
          {isPlaying ? "Stand still" : "Move"}
        </button>
        <progress aria-label="Route progress" value={t - startTime} max={endTime - startTime} />
      </div>
      <p role="status">
        {reachedMarker
          ? `At a "${reachedMarker.kind}" marker. Place it in the app.`
          : "Start laying or walking in the app, then press Move."}
      </p>
    </Section>
  );
}
