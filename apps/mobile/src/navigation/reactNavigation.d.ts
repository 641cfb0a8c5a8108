import type { RootParams } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
