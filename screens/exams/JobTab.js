import QuickTests from './QuickTests';

/** The hub's tab for job exams. */
const JobTab = () => <QuickTests examName="job" />;

export default JobTab;
