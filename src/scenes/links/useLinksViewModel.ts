import {useState} from 'react';
import {useListAthletesQuery, type RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {isIncomingLink, useListLinksQuery, type Link} from 'data/api/links';

const SECTION_NAMES = ['incoming', 'shared', 'followed', 'sent'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

export interface LinksViewModel {
  /** Only the sections that have links. Undefined until the links have loaded. */
  sections: {name: SectionName; links: Link[]}[] | undefined;
  shareableAthletes: RosterAthlete[];
  errorCode: string | undefined;
  reloadLinks: () => void;
  openFormKind: Link['kind'] | undefined;
  setOpenFormKind: (kind: Link['kind'] | undefined) => void;
}

function getSectionName(link: Link): SectionName {
  if (link.status === 'accepted') {
    return link.isOwner ? 'shared' : 'followed';
  }
  return isIncomingLink(link) ? 'incoming' : 'sent';
}

export function useLinksViewModel(): LinksViewModel {
  const {
    data: links,
    error,
    refetch,
  } = useListLinksQuery(undefined, {refetchOnMountOrArgChange: true});
  const {data: athletes = []} = useListAthletesQuery();
  const [openFormKind, setOpenFormKind] = useState<Link['kind']>();
  return {
    sections:
      links &&
      SECTION_NAMES.map(name => ({
        name,
        links: links.filter(link => getSectionName(link) === name),
      })).filter(section => section.links.length > 0),
    shareableAthletes: athletes.filter(({isEditable}) => isEditable),
    errorCode: getErrorCode(error),
    reloadLinks: () => void refetch(),
    openFormKind,
    setOpenFormKind,
  };
}
