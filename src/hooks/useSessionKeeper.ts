import type { SessionKeeper } from '../services/session/sessionKeeper';
import { requiredContext } from '../utils/requiredContext';

export const [SessionKeeperContext, useSessionKeeper] =
  requiredContext<SessionKeeper>('session keeper');
