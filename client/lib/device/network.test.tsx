function loadApiUrl({ configuredUrl = "", hostUri = undefined }) {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { hostUri } }));
  jest.replaceProperty(process, "env", { ...process.env, EXPO_PUBLIC_API_URL: configuredUrl });
  return jest.requireActual("./network").network.apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test("the configured address is used without its trailing slash", () => {
  expect(loadApiUrl({ configuredUrl: "https://api.example.com/" })).toBe("https://api.example.com");
});

test("a development build uses the server beside Metro", () => {
  expect(loadApiUrl({ hostUri: "laptop.local:8081" })).toBe("http://laptop.local:8000");
});

test("a release without an address names the missing setting", () => {
  expect(() => loadApiUrl({})).toThrow("EXPO_PUBLIC_API_URL");
});
