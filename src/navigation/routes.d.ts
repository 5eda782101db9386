import type {Routes} from './RootStack';

// Types every useNavigation() from the props that each screen declares.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
