import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../../../constants/theme';

const ROWS = [0, 1, 2, 3];
const ROW_PITCH = 92;

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 overflow-hidden px-5 pt-1"
    >
      <ContentLoader
        width="100%"
        height={ROWS.length * ROW_PITCH}
        backgroundColor={COLORS.field}
        foregroundColor={COLORS.line}
      >
        {ROWS.map((row) => (
          <Rect
            key={row}
            transform={`translate(0 ${row * ROW_PITCH})`}
            rx={16}
            width="100%"
            height={ROW_PITCH - 12}
          />
        ))}
      </ContentLoader>
    </View>
  );
}
