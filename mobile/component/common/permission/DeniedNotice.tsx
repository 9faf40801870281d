import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../app/context';
import type { Capability } from '../../../services/device/permissions';
import { useAction } from '../../ui/feedback/useAction';
import { Notice } from '../../ui/Notice';

export function DeniedNotice({ capability }: { capability: Capability }) {
  const { t } = useTranslation();
  const openSettings = useAction(useDevice().permissions.openSettings);
  return (
    <Notice
      tone="warn"
      title={t(`permission.${capability}.denied`)}
      text={t(`permission.${capability}.deniedBody`)}
      action={{ label: t('permission.openSettings'), onPress: openSettings.run }}
    />
  );
}
