import { useBuildLibrary } from '@/components/builds/useBuildLibrary';
import { useLocale } from '@/hooks/useLocale';
import { gunBuildStore } from '@/stores/gunBuildStore';

export function useGunsSummary(): string {
  const { t } = useLocale();
  const { builds, hasUnsavedChanges } = useBuildLibrary(gunBuildStore);
  if (builds.length > 0) return t('builds.count', { count: builds.length });
  return hasUnsavedChanges ? t('guns.summary.draft') : t('guns.summary.empty');
}
