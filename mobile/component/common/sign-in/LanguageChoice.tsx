import type { Language } from '@runut/domain/languages';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../app/context';
import { useAppSelector } from '../../../store/hooks';
import { Chips } from '../../ui/Chips';
import { useAction } from '../../ui/feedback/useAction';

// Each in its own language, so that it can be found from any other.
const OPTIONS: { value: Language; label: string }[] = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
];

export function LanguageChoice() {
  const { t } = useTranslation();
  const language = useAppSelector((state) => state.language);
  const choose = useAction(useRuntime().setLanguage);
  return (
    <Chips label={t('profile.language')} options={OPTIONS} value={language} onChange={choose.run} />
  );
}
