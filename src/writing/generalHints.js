/** The guiding questions and phrases of a blank page, or of an assignment without a task. */
export const GENERAL_HINTS = {
  questions: [
    { textEn: 'What are you writing about?', meaningBn: 'আপনি কী নিয়ে লিখছেন?' },
    {
      textEn: 'What should your reader know about it?',
      meaningBn: 'এ বিষয়ে পাঠকের কী জানা দরকার?',
    },
    { textEn: 'Can you give an example?', meaningBn: 'একটি উদাহরণ দিতে পারেন?' },
    { textEn: 'What do you think, and why?', meaningBn: 'আপনার মত কী, এবং কেন?' },
  ],
  phrases: [
    { textEn: 'First of all, …', meaningBn: 'সবার আগে, …' },
    { textEn: 'For example, …', meaningBn: 'যেমন, …' },
    { textEn: 'After that, …', meaningBn: 'তারপর, …' },
    { textEn: 'However, …', meaningBn: 'তবে, …' },
    { textEn: 'I think that …', meaningBn: 'আমি মনে করি যে …' },
  ],
};
