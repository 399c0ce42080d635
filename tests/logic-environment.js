const { TestEnvironment } = require("jest-environment-node");

/** Adds global.setTimeZone. Assigning process.env.TZ inside the Jest sandbox has no effect. */
module.exports = class LogicEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone("UTC");
  }
};
