import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, column, space } from '../../theme';
import { AppText } from './AppText';
import { type IconAction, IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { CONFINED_TEXT_SCALE } from './useTextScale';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  action?: IconAction;
  testID?: string;
}

export function TabScreen({
  title,
  action,
  testID,
  ...body
}: TabScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <IconButton {...action} fill="card" size={22} />}
      </View>
      {/* The last card scrolls clear of the raised add button. */}
      <ScreenBody {...body} paddingTop={0} paddingBottom={space.huge} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  header: {
    ...column,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
});
