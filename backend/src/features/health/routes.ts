import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createHealthRoutes({health}: Services): Routes<'getHealth'> {
  return {getHealth: () => health.getHealth()};
}
