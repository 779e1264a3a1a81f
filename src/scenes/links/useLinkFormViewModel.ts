import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {object, string, type InferType} from 'yup';
import {normalizeEmail, RELATIONSHIPS} from '@domain';
import {useToast} from 'components/Toast';
import type {RosterAthlete} from 'data/api/athletes';
import {useCreateLinkMutation} from 'data/api/links';
import {emailSchema} from 'data/validation';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';

const schema = object({
  email: emailSchema,
  relationship: string().oneOf(RELATIONSHIPS).required(),
  athleteId: string()
    .defined()
    .when('$isInvitation', {
      is: true,
      then: field => field.required(() => t('links.form.athleteRequired')),
    }),
});

export interface LinkFormViewModel {
  control: Control<InferType<typeof schema>>;
  isSending: boolean;
  requestError: string | undefined;
  sendLink: () => void;
}

export function useLinkFormViewModel(
  athletes: RosterAthlete[],
  onSent: () => void,
): LinkFormViewModel {
  const showToast = useToast();
  const [createLink, {isLoading, error}] = useCreateLinkMutation();
  // With several athletes there is no default, which could share the wrong child's data.
  const defaultAthlete = athletes.length === 1 ? athletes[0] : undefined;
  const {control, handleSubmit} = useForm<InferType<typeof schema>>({
    defaultValues: {email: '', relationship: 'parent', athleteId: defaultAthlete?.id ?? ''},
    context: {isInvitation: athletes.length > 0},
    resolver: yupResolver(schema),
  });
  const sendLink = handleSubmit(async ({email, relationship, athleteId}) => {
    const {data: link} = await createLink({
      email: normalizeEmail(email),
      relationship,
      athleteId: athleteId || undefined,
    });
    if (link) {
      const messageKey =
        link.status === 'accepted' ? 'links.form.alreadyLinked' : 'links.form.sent';
      showToast({message: t(messageKey, {email: link.recipientEmail})});
      onSent();
    }
  });
  return {
    control,
    isSending: isLoading,
    requestError: describeRequestError(error),
    sendLink: () => void sendLink(),
  };
}
