import type {ReactElement} from 'react';
import {FormSheet} from 'components/FormSheet';
import type {SheetProps} from 'components/Sheet';
import {t} from 'i18n';
import {NameForm, type NameFormProps} from './NameForm';

type NameSheetProps = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> & NameFormProps;

/** A sheet that takes one name. The callbacks receive it validated and normalized. */
export function NameSheet({title, subtitle, onClose, ...formProps}: NameSheetProps): ReactElement {
  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      discardTitle={t('common.discardName')}
      onClose={onClose}>
      {onDirtyChange => <NameForm {...formProps} onDirtyChange={onDirtyChange} />}
    </FormSheet>
  );
}
