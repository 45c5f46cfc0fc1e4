import { useWindowLayout } from '@tableside/ui/layout';
import { useAppNavigation, type CampaignSegment } from '../../navigation/routes.ts';

/** The returned function shows `segment` of the Campaign tab, with `recordId` open if it is given. */
export function useOpenCampaignRecord(): (segment: CampaignSegment, recordId?: string) => void {
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();

  return (segment, recordId) => {
    if (segment === 'journal' && recordId !== undefined && !isWide) {
      return navigation.navigate('JournalEntry', { entryId: recordId });
    }
    const params = { segment, recordId };
    navigation.navigate('Tabs', { screen: 'Campaign', params }, { pop: true });
  };
}
