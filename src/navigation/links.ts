import { router, useLocalSearchParams } from 'expo-router';

export const go = {
  back: (): void => (router.canGoBack() ? router.back() : router.replace('/')),
  toJobs: (): void => router.dismissTo('/'),
  toEditor: (jobId: string): void => router.navigate(`/job/${jobId}`),
  /** To the editor under this screen, or in its place when there is none. */
  backToEditor: (jobId: string): void => router.dismissTo(`/job/${jobId}`),
  toResults: (jobId: string): void => router.navigate(`/job/${jobId}/results`),
  toCompare: (jobId: string): void => router.navigate(`/job/${jobId}/compare`),
  toPastRun: (jobId: string, runId: string): void => router.navigate(`/job/${jobId}/run/${runId}`),
};

export const useJobParams = (): { jobId: string; runId?: string } =>
  useLocalSearchParams<{ jobId: string; runId?: string }>();
