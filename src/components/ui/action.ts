/** Something to tap that a part shows for its owner. */
export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}
