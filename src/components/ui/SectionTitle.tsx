import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { capitalised } from './capitalised';
import { TextLink } from './TextLink';
import { TitleRow } from './TitleRow';

interface SectionTitleProps {
  title: string;
  /** A total or a count, at the right. */
  detail?: string;
  action?: Action;
}

export function SectionTitle({
  title,
  detail,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <TitleRow title={capitalised(title)} style={styles.row}>
      {detail ? (
        <AppText variant="label" colour="muted">
          {detail}
        </AppText>
      ) : null}
      {action && <TextLink {...action} />}
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
});
