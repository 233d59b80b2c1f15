import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { useTextRoom } from './useTextScale';

/** A heading with a link, chip or total at its end, or under it where the two do not fit. */
export function TitleRow({
  title,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { title: string }): ReactElement {
  const room = useTextRoom(100);
  return (
    <View style={[styles.row, style]}>
      <AppText variant="heading" role="heading" style={room}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
});
