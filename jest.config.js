const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

// Jest loads only CommonJS, so these packages of the server's are compiled to it.
const ESM_ONLY = ["cookie", "node-pg-migrate"];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/device/**/*.test.{ts,tsx}"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  },
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/device/", "<rootDir>/test/phone/"],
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
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY.join("|")})/)`],
      moduleNameMapper,
    },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
