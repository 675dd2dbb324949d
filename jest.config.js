const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{device,test/native}/**/*.test.{ts,tsx}"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  },
  setupFiles: ["<rootDir>/test/native/libraries.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@react-navigation/|@shopify/|@exodus/bytes/|standard-navigation/)",
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: [
        "/node_modules/",
        "<rootDir>/device/",
        "<rootDir>/test/(native|phone)/",
      ],
      transform: {
        "\\.ts$": [
          "babel-jest",
          {
            presets: ["@babel/preset-typescript"],
            plugins: ["@babel/plugin-transform-modules-commonjs"],
          },
        ],
        "\\.js$": ["babel-jest", { presets: ["babel-preset-expo"] }],
      },
      // Jest loads only CommonJS, so these ES modules are compiled to it.
      transformIgnorePatterns: ["/node_modules/(?!node-pg-migrate/|@exodus/bytes/)"],
      moduleNameMapper,
    },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
