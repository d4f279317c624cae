export { JobsStack as default } from '@/navigation/jobs-stack';

// A link straight to a job still has the Jobs list under it.
export const unstable_settings = { anchor: 'index' };
