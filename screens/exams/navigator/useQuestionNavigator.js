import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * The modals and the main button of an exam that is answered in any order. `openModal` is null,
 * `questions` or `handIn`.
 */
export const useQuestionNavigator = ({ questionIndex, questionCount, onSelect }) => {
  const { t } = useTranslation();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const askToHandIn = () => setOpenModal('handIn');

  const openQuestion = (index) => {
    closeModal();
    onSelect(index);
  };

  return {
    openModal,
    primaryAction:
      questionIndex === questionCount - 1
        ? { label: t('papers.handIn'), tone: 'highlight', onPress: askToHandIn }
        : { label: t('common.next'), onPress: () => openQuestion(questionIndex + 1) },
    openQuestion,
    openList: () => setOpenModal('questions'),
    askToHandIn,
    closeModal,
  };
};
