import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/rootStack';
import { createNews, deleteNews, updateNews } from '../../services/api/generated/api';
import type { NewsItemInput } from '../../services/api/generated/api.schemas';
import { CONTENT_LIMITS, newsSchema } from '../../shared/domain/console/contentSchemas';
import { ConfirmDeleteButton } from './components/ConfirmDeleteButton';
import { SubmitFooter } from './components/SubmitFooter';
import { useConsoleMutation } from './hooks/useConsoleMutation';
import { useLeaveWithToast } from './hooks/useLeaveWithToast';
import { usePracticeId } from './hooks/usePracticeId';

export function NewsEditorScreen({ route }: ScreenProps<'ConsoleNewsEditor'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const item = route.params?.item;
  const form = useZodForm(newsSchema, { title: item?.title ?? '', body: item?.body ?? '' });
  const leaveWithToast = useLeaveWithToast(form.formState.isDirty);
  const mutation = useConsoleMutation({
    mutationFn: (input: NewsItemInput) =>
      item ? updateNews(practiceId, item.id, input) : createNews(practiceId, input),
  });
  const submitForm = form.handleSubmit(input =>
    mutation.mutate(input, {
      onSuccess: () => leaveWithToast(t(item ? 'console.saved' : 'console.news.published')),
    }),
  );
  return (
    <Screen
      title={t(item ? 'console.news.edit' : 'console.news.add')}
      footer={
        <SubmitFooter
          label={t(item ? 'common.save' : 'console.news.publish')}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label={t('console.news.headline')}
          characterLimit={CONTENT_LIMITS.title}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          control={form.control}
          name="body"
          label={t('console.news.body')}
          multiline
          numberOfLines={8}
          characterLimit={CONTENT_LIMITS.newsBody}
        />
        <Notice
          tone={item ? 'neutral' : 'info'}
          icon={item ? 'notifications-off-outline' : 'notifications-outline'}
          message={t(item ? 'console.news.editHint' : 'console.news.alertHint')}
        />
      </Card>
      {item && (
        <ConfirmDeleteButton
          subject="news"
          onDelete={() => deleteNews(practiceId, item.id)}
          onDeleted={leaveWithToast}
        />
      )}
    </Screen>
  );
}
