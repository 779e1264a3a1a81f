import {isPlaceholderName, type Competitor} from '@domain';
import {t} from 'i18n';

/**
 * Numbers each later competitor of the same name, as in "Maya Okafor (2)", so that a scorer can tell
 * them apart. A placeholder is unchanged, since it is recognized by its name.
 */
export function numberDuplicateNames(competitors: Competitor[]): Competitor[] {
  const countsByName = new Map<string, number>();
  return competitors.map(competitor => {
    const {name} = competitor;
    const number = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, number);
    return number === 1 || isPlaceholderName(name)
      ? competitor
      : {...competitor, name: t('rings.duplicateName', {name, number})};
  });
}
