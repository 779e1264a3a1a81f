export {AthletePickerSheet} from './AthletePickerSheet';
export {BadgeBanners} from './BadgeBanners';
export {CompetitorPickerSheet} from './CompetitorPickerSheet';
export {MarkRow} from './MarkRow';
export {RosterSection} from './RosterSection';
