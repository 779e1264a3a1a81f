import {TestEnvironment} from 'jest-environment-node';

/** The preset's environment in a time zone behind UTC. A test cannot set TZ: its process.env is a copy. */
export default class LosAngelesEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private readonly originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  override async setup(): Promise<void> {
    process.env.TZ = 'America/Los_Angeles';
    await super.setup();
  }

  override async teardown(): Promise<void> {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
