import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {sizes} from 'theme';

/** Follows a name inside its Text. The no-break space keeps the star on the line of the last word. */
export function OwnAthleteStar(): ReactElement {
  return (
    <>
      {/* eslint-disable-next-line no-restricted-syntax -- The caller supplies the enclosing Text. */}
      {'\u00A0'}
      <Icon name="star" color="gold" size={sizes.smallIcon} />
    </>
  );
}
