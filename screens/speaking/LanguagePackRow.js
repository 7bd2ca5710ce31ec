import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';

/** For a phone that could recognise speech but lacks English. The system shows the size and downloads it. */
const LanguagePackRow = ({ onDownload }) => {
  const { t } = useTranslation();
  const { mutate, isIdle, isError } = useMutation({ mutationFn: () => onDownload() });
  if (!isIdle)
    return (
      <Notice
        isError={isError}
        message={t(isError ? 'sayIt.languageFailed' : 'sayIt.languageRequested')}
      />
    );
  return (
    <ListRow
      icon="download"
      title={t('sayIt.languageTitle')}
      subtitle={t('sayIt.languageHint')}
      trailing={null}
      onPress={() => mutate()}
    />
  );
};

export default LanguagePackRow;
