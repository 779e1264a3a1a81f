import type {Dependencies} from '../../dependencies.ts';
import {Problem} from '../../problem.ts';

export class HealthService {
  constructor(private readonly dependencies: Dependencies) {}

  async getHealth(): Promise<{status: 'ok'}> {
    try {
      await this.dependencies.database.checkHealth();
    } catch {
      throw new Problem(503, 'database_unavailable', 'The database does not respond.');
    }
    return {status: 'ok'};
  }
}
