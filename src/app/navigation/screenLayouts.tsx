import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { StackRoutes } from '../../screens/common/routes';
import { LedgerUpdates } from '../../state/LedgerProvider';

// Hidden screens stay mounted, and a save should cost no more for each one that was visited.

interface ScreenProps {
  children: ReactNode;
}

/** A swipe back on iOS shows the screen beneath before that has the focus. */
const AppearingContext = createContext(false);

function StackScreen({ children }: ScreenProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const [appearing, setAppearing] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        setAppearing(!data.closing),
      ),
    [navigation],
  );
  useEffect(
    () => navigation.addListener('transitionEnd', () => setAppearing(false)),
    [navigation],
  );
  return (
    <AppearingContext value={appearing}>
      <LedgerUpdates paused={!useIsFocused() && !appearing}>
        {children}
      </LedgerUpdates>
    </AppearingContext>
  );
}

function Tab({ children }: ScreenProps): ReactElement {
  const tabs = useNavigation().getState();
  const isChosen = useRoute().key === tabs?.routes[tabs.index]?.key;
  const appearing = useContext(AppearingContext) && isChosen;
  return (
    <LedgerUpdates paused={!useIsFocused() && !appearing}>
      {children}
    </LedgerUpdates>
  );
}

export const stackLayout = ({ children }: ScreenProps): ReactElement => (
  <StackScreen>{children}</StackScreen>
);

export const tabLayout = ({ children }: ScreenProps): ReactElement => (
  <Tab>{children}</Tab>
);
