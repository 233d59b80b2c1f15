import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';

export function Divider(): ReactElement {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colours.raised },
});
