import {useListAthletesQuery, type RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {isIncomingLink, useListLinksQuery} from 'data/api/links';
import {useAddAthlete} from 'data/hooks/useAddAthlete';
import {useAppNavigation} from 'navigation/useAppNavigation';

export interface RosterItem {
  athlete: RosterAthlete;
  isFirstInSection: boolean;
  isLastInSection: boolean;
  isReadOnly: boolean;
}

export interface RosterViewModel {
  /** Own athletes, then linked ones. Undefined until the roster has loaded. */
  items: RosterItem[] | undefined;
  errorCode: string | undefined;
  incomingLinkCount: number;
  reloadRoster: () => void;
  addAthlete: () => void;
  openAthlete: (athleteId: string) => void;
  openLinks: () => void;
}

export function useRosterViewModel(): RosterViewModel {
  const navigation = useAppNavigation();
  const addAthlete = useAddAthlete();
  const {data: athletes, error, refetch} = useListAthletesQuery();
  const {data: links = []} = useListLinksQuery();
  return {
    items: athletes?.map((athlete, index) => ({
      athlete,
      isFirstInSection: athletes[index - 1]?.isOwner !== athlete.isOwner,
      isLastInSection: athletes[index + 1]?.isOwner !== athlete.isOwner,
      isReadOnly: athlete.isOwner && !athlete.isEditable,
    })),
    errorCode: getErrorCode(error),
    incomingLinkCount: links.filter(isIncomingLink).length,
    reloadRoster: () => void refetch(),
    addAthlete: () => addAthlete(),
    openAthlete: athleteId => navigation.navigate('Athlete', {athleteId}),
    openLinks: () => navigation.navigate('Links'),
  };
}
