import { readdirSync } from "node:fs";

// Jest loads React Native anew for each test file, which takes longer than the tests in it.
describe.each(readdirSync(`${__dirname}/cases`))("%s", (file) => {
  module.require(`./cases/${file}`);
});
