import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/rootStack';
import { createNews, deleteNews, listNews, updateNews } from '../../services/api/generated/api';
import { fetchAllPages } from '../../services/api/pagination';
import { CONTENT_LIMITS, newsSchema } from '../../shared/domain/console/contentSchemas';
import { ConfirmDeleteButton } from './components/ConfirmDeleteButton';
import { ConflictSheet } from './components/ConflictSheet';
import { FieldChanges } from './components/FieldChanges';
import { SubmitFooter } from './components/SubmitFooter';
import { useItemSave } from './hooks/useItemSave';
import { usePracticeId } from './hooks/usePracticeId';
import { useVersionedForm } from './hooks/useVersionedForm';

export function NewsEditorScreen({ route }: ScreenProps<'ConsoleNewsEditor'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const item = route.params?.item;
  const { itemId, saveItem } = useItemSave(item?.id);
  const editor = useVersionedForm({
    item,
    fetchItem: async () =>
      (await fetchAllPages(page => listNews(practiceId, page))).find(({ id }) => id === itemId),
    schema: newsSchema,
    getValues: news => ({ title: news?.title ?? '', body: news?.body ?? '' }),
    save: async ({ version, ...texts }) => {
      await saveItem({
        create: () => createNews(practiceId, { ...texts, id: itemId }),
        update: () => updateNews(practiceId, itemId, { ...texts, version }),
      });
      return t(item ? 'console.saved' : 'console.news.published');
    },
  });
  const { form, mutation, submitForm, leaveWithToast } = editor;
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
      <ConflictSheet
        editor={editor}
        renderChanges={conflict => (
          <FieldChanges
            conflict={conflict}
            describeField={(field, values) => [
              t(field === 'title' ? 'console.news.headline' : 'console.news.body'),
              values[field],
            ]}
          />
        )}
      />
    </Screen>
  );
}
