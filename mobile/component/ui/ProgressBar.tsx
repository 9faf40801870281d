import { View } from 'react-native';

interface Props {
  label: string;
  done: number;
  total: number;
}

export const ProgressBar = ({ label, done, total }: Props) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={done}
    className="h-2 flex-row overflow-hidden rounded-full bg-line"
  >
    <View className="rounded-full bg-plum" style={{ flex: done }} />
    <View style={{ flex: total - done }} />
  </View>
);
