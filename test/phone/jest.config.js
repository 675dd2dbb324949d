const { projects } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  displayName: "phone",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/phone/*.test.ts"],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
};
