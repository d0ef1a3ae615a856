import type { MainStackParams } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParams {}
  }
}
