import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useOrchardQuery } from '../../../store/records';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { OrchardChooser } from '../orchards/OrchardChooser';

interface Props {
  orchardId: string | undefined;
  onChange: (orchardId: string | undefined) => void;
}

export function OrchardFilter({ orchardId, onChange }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { currentData: orchard } = useOrchardQuery(orchardId ?? skipToken);
  return (
    <View
      className={`mx-5 mb-1 flex-row items-center rounded-3xl border ${orchardId ? 'border-durian bg-durian-soft' : 'border-line'}`}
    >
      <Pressable
        role="button"
        onPress={() => setChoosing(true)}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-4 active:opacity-60"
      >
        <Icon name="tree-outline" color="plum" />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {orchardId ? (orchard?.name ?? t('orchards.one')) : t('lots.allOrchards')}
        </Text>
        {!orchardId && <Icon name="chevron-down" color="muted" />}
      </Pressable>
      {orchardId !== undefined && (
        <IconButton
          kind="plain"
          icon="close"
          label={t('lots.allOrchards')}
          onPress={() => onChange(undefined)}
        />
      )}
      {isChoosing && <OrchardChooser onChoose={onChange} onClose={() => setChoosing(false)} />}
    </View>
  );
}
