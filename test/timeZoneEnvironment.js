const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)`. A test's own `process.env` is a copy, so assigning `TZ` there
 * does not reach the Date implementation.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
