import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import type { Failure } from '../../../services/failure';
import { Body } from '../Body';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Footer } from '../Screen';
import { useConfirmDiscard } from './useConfirmDiscard';

interface Props {
  form: {
    failure?: Failure;
    isDirty: boolean;
    isSaving: boolean;
    isSaved: boolean;
    submit(): void;
  };
  saveLabel: string;
  /** Leaves the form, once it no longer guards what was typed. */
  onSaved(): void;
  /** Shown above the save button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form's fields and save button. It asks before anything typed is thrown away. */
export function FormBody({ form, saveLabel, onSaved, footer, children }: Props) {
  const format = useFormat();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => {
    void confirmDiscard().then((isSure) => {
      if (isSure) navigation.dispatch(data.action);
    });
  });

  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (form.isSaved) leave();
  }, [form.isSaved]);

  return (
    <>
      <Body>{children}</Body>
      <Footer>
        {form.failure && <Notice tone="bad" text={format.failure(form.failure)} />}
        {footer}
        <Button label={saveLabel} busy={form.isSaving || form.isSaved} onPress={form.submit} />
      </Footer>
    </>
  );
}
