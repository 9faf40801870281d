import { Text } from './Text';

/** Stands beside a disabled button, and says what it waits for. */
export const WhyDisabled = ({ reason }: { reason: string | undefined }) =>
  reason !== undefined && (
    <Text variant="small" color="muted" className="text-center">
      {reason}
    </Text>
  );
