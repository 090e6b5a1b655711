/** Shown with every step. Set it whenever the explanations and links below are reviewed. */
export const REVIEW_DATE = '2027-01-10';

const buildUstaLink = (label, page) => ({
  label,
  url: `https://www.usta.com/en/home/play/college-tennis/programs/national/college-tennis-${page}.html`,
});

const ELIGIBILITY_CENTER = { label: 'NCAA Eligibility Center', url: 'https://web3.ncaa.org/ecwr3' };

const CORE_COURSES = {
  label: 'NCAA core courses',
  url: 'https://www.ncaa.org/student-athletes/future/core-courses-counselors',
};

/**
 * @typedef {object} Step
 * @property {string} key Stored as `stepKey`: renaming one unchecks it for every player.
 * @property {number} grade
 * @property {string} [opensOn] `MM-DD` within the grade's school year, where a rule sets the day.
 * @property {string} title
 * @property {string} explanation
 * @property {{label: string, url: string}} link
 */

/** @type {Step[]} In chronological order. */
export const STEPS = [
  {
    key: 'track_rating',
    grade: 8,
    title: 'Start tracking a rating',
    explanation:
      'Coaches use ratings such as UTR and WTN to compare players who have never met. Note one every month or two, and watch the trend more than any single number.',
    link: buildUstaLink('USTA recruiting guide', 'basic-recruiting-information'),
  },
  {
    key: 'plan_core_courses',
    grade: 9,
    title: 'Plan your core courses',
    explanation:
      'Divisions I and II ask for 16 core courses, and only classes on your school’s NCAA-approved list count. Get that list from the counselor. The core GPA must reach 2.3 for Division I and 2.2 for Division II. Division III schools set their own standards.',
    link: CORE_COURSES,
  },
  {
    key: 'create_ncaa_profile',
    grade: 9,
    title: 'Create an NCAA profile',
    explanation:
      'A profile at the NCAA Eligibility Center is free, and you don’t need to know your division yet. You can turn it into a certification account later.',
    link: ELIGIBILITY_CENTER,
  },
  {
    key: 'list_schools',
    grade: 10,
    title: 'Make a first list of schools',
    explanation:
      'Look across Divisions I, II and III, the NAIA and two-year colleges. Compare your rating with each team’s lineup, and keep the schools you’d enjoy even without tennis.',
    link: buildUstaLink('USTA on choosing a pathway', 'choosing-a-pathway-that-works-for-you'),
  },
  {
    key: 'record_video',
    grade: 10,
    title: 'Record a match video',
    explanation:
      'Many coaches see a video before they see a match. Film real points from behind the baseline, keep it short, and have the link ready to send.',
    link: buildUstaLink('USTA recruiting videos', 'recruiting-education-videos'),
  },
  {
    key: 'open_certification_account',
    grade: 10,
    title: 'Open a certification account',
    explanation:
      'If Division I or II is a possibility, upgrade the free profile in grade 10 or 11. You need this account before any official visit there.',
    link: ELIGIBILITY_CENTER,
  },
  {
    key: 'contact_coaches',
    grade: 10,
    opensOn: '06-15',
    title: 'Talk with college coaches',
    explanation:
      'Division I coaches can get in touch from June 15 after sophomore year, so silence before then means nothing. Division III, NAIA and NJCAA coaches can write or call whenever they like.',
    link: buildUstaLink('USTA sample e-mail to a coach', 'sample-email-to-a-college-coach'),
  },
  {
    key: 'visit_campuses',
    grade: 11,
    opensOn: '08-01',
    title: 'Visit campuses',
    explanation:
      'Official visits to Division I schools, which the school pays for, open on August 1 before junior year. Meet the team and watch a practice if you can.',
    link: buildUstaLink('USTA college tennis glossary', 'glossary'),
  },
  {
    key: 'send_transcripts',
    grade: 11,
    title: 'Keep transcripts up to date',
    explanation:
      'Ask the counselor to send a transcript to the Eligibility Center after each school year. The NCAA doesn’t ask for the SAT or ACT, though a college’s admissions office may.',
    link: ELIGIBILITY_CENTER,
  },
  {
    key: 'finish_ten_core_courses',
    grade: 11,
    title: 'Finish ten core courses',
    explanation:
      'Division I wants ten of the 16 core courses done before senior year begins. Count them with the counselor while there’s still time to add one.',
    link: CORE_COURSES,
  },
  {
    key: 'register_naia',
    grade: 12,
    title: 'Register for NAIA schools',
    explanation:
      'The NAIA checks eligibility separately from the NCAA. If one of its schools is on your list, sign up at PlayNAIA. If none is, check this step off.',
    link: { label: 'PlayNAIA', url: 'https://play.mynaia.org/' },
  },
  {
    key: 'compare_offers',
    grade: 12,
    title: 'Compare offers and start dates',
    explanation:
      'The National Letter of Intent ended in 2024, so read each school’s own written offer closely. Thinking of a gap year? Since June 2026, Division I gives five years of eligibility, counted from full-time enrollment or from the academic year after the 19th birthday, whichever comes first.',
    link: { label: 'NCAA', url: 'https://www.ncaa.org/' },
  },
  {
    key: 'request_amateurism',
    grade: 12,
    opensOn: '04-01',
    title: 'Request amateurism certification',
    explanation:
      'For Division I or II, ask for the final certification in your account from April 1 of senior year. Since April 2026, Division I recruits may take prize money before they enroll. For any other division, ask before accepting it.',
    link: ELIGIBILITY_CENTER,
  },
  {
    key: 'send_final_transcript',
    grade: 12,
    title: 'Send the final transcript',
    explanation:
      'After graduation, have the high school send the final transcript to the Eligibility Center and to your college.',
    link: ELIGIBILITY_CENTER,
  },
];
