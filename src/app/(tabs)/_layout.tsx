export { AppTabs as default } from '@/navigation/app-tabs';
// Here and not at the root, so that what is not yet saved outlives a crash.
export { CrashScreen as ErrorBoundary } from '@/navigation/dead-ends';
