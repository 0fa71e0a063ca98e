import { requiredContext } from '../utils/requiredContext';

export const [AppVersionContext, useAppVersion] =
  requiredContext<string>('app version');
