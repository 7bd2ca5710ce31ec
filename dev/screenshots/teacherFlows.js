import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { ONBOARDED } from './sampleState';

// Replies as the real server words them; the fixture server has only one.
const EXCHANGES = {
  correction: {
    question: 'My father are a farmar',
    text: 'I corrected only the words in **bold**, and I cannot confirm the rest. There may be more mistakes (শুধু মোটা অংশ ঠিক করেছি; বাকিটা ঠিক কি না নিশ্চিত নই):\n\n> My father ~~are~~ **is** a ~~farmar~~ **farmer.**\n\n- ~~are~~ → **is**: কর্তা “my father” third person singular, অর্থাৎ I ও you ছাড়া অন্য একজন বা একটি। তাই “are” নয়, “is” হবে।\n- ~~farmar~~ → **farmer.**: “farmar” বানানটি ঠিক নয়। ঠিক বানান “farmer”।',
    links: [{ type: 'grammar', id: 'subject-verb-agreement', title: 'Subject-Verb Agreement' }],
  },
  solution: {
    question: 'Tag question: He is a student',
    text: "**Tag Questions**\n\nThe answer (উত্তর):\n\n> He is a student, isn't he?\n\n- বাক্যের **is** tag-এ আবার বসে।\n- বাক্যটি হ্যাঁ-বোধক, তাই tag না-বোধক।",
    links: [{ type: 'grammar', id: 'tag-questions', title: 'Tag Questions' }],
    extraLinks: [{ type: 'plan', id: 'today', title: "Today's plan (আজকের পরিকল্পনা)" }],
  },
  redirect: {
    question: 'cricket score koto',
    text: 'Sorry, I can help only with learning English (আমি শুধু ইংরেজি শেখায় সাহায্য করতে পারি).',
  },
  conversation: {
    question: "Let's have a conversation",
    text: "Let's talk about **My day** (আমার সারা দিন).\n\n**What time do you get up?**\nআপনি কয়টায় ঘুম থেকে ওঠেন?",
  },
};

const buildChat = (types) => ({
  messages: types.flatMap((type) => {
    const { question, ...reply } = EXCHANGES[type];
    const shared = { links: [], createdAt: EPOCH_TIMESTAMP };
    return [
      { ...shared, id: `question-${type}`, role: 'user', text: question },
      { ...shared, id: `reply-${type}`, role: 'teacher', type, ...reply },
    ];
  }),
});

export const teacherFlows = {
  teacher: async ({ launch, pressKey, capture, type, setNetwork }) => {
    await launch(ONBOARDED);
    await pressKey('features.teacher');
    await capture('teacher-empty');
    await pressKey('teacher.abilities.grammar');
    await pressKey('common.addBookmark');
    await setNetwork('failing');
    await type('teacher.placeholder', 'Check: He did not went.');
    await pressKey('teacher.send');
    await capture('teacher');
    await pressKey('teacher.dismiss');
    await type('teacher.placeholder', 'Check: He did not went.');
    await pressKey('teacher.send');
    await setNetwork('stalled');
    await pressKey('common.retry');
    await capture('teacher-typing');
    await setNetwork('offline');
    await capture('teacher-offline');
    await pressKey('teacher.savedAnswers');
    await capture('teacher-saved');
  },

  teacherReplies: async ({ launch, pressKey, capture }) => {
    for (const types of [['correction'], ['solution'], ['redirect', 'conversation']]) {
      await launch({ ...ONBOARDED, chat: buildChat(types) });
      await pressKey('features.teacher');
      await capture(`teacher-${types[0]}`);
    }
  },
};
