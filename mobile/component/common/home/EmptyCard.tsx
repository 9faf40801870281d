import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export const EmptyCard = ({ title, text }: { title: string; text: string }) => (
  <Card title={title}>
    <Text variant="small" color="muted">
      {text}
    </Text>
  </Card>
);
