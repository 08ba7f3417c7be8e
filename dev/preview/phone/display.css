/* The insets of a small Android phone, and of an iPhone in a tall window. */
.phone-window {
  --inset-top: 24px;
  --inset-bottom: 16px;
  --camera-width: 12px;
  --camera-height: 12px;
}

@media (min-height: 800px) {
  .phone-window {
    --inset-top: 54px;
    --inset-bottom: 34px;
    --camera-width: 112px;
    --camera-height: 32px;
  }
}

/* A desktop browser reports no safe area, so the element that measures it is given these. */
.phone-window [style*="safe-area-inset-top"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone-window * {
  scrollbar-width: none;
}

.phone-window :is(input, textarea):focus {
  outline: none;
}

.phone-camera,
.phone-home-bar {
  position: fixed;
  left: 50%;
  z-index: 100000;
  border-radius: 20px;
  translate: -50%;
  pointer-events: none;
}

.phone-camera {
  top: calc((var(--inset-top) - var(--camera-height)) / 2);
  width: var(--camera-width);
  height: var(--camera-height);
  background: black;
}

.phone-home-bar {
  bottom: calc(var(--inset-bottom) / 4);
  width: 34%;
  height: 4px;
  background: #808080;
}

/* Chromium applies text-size-adjust on touch devices only; zoom is the nearest on a desktop. */
@media (pointer: coarse) {
  .phone-window {
    text-size-adjust: calc(var(--text-scale, 1) * 100%) !important;
  }
}

@media not (pointer: coarse) {
  .phone-window div[dir="auto"] {
    zoom: var(--text-scale, 1);
  }
}

/* On a phone, icons and SVG text keep their size. */
.phone-window :is(svg, div[style*="font-family: feather"]) {
  text-size-adjust: 100%;
  zoom: 1 !important;
}
