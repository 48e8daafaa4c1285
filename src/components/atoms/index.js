export { AlbumNumber } from './AlbumNumber/AlbumNumber';
export { Avatar } from './Avatar/Avatar';
export { Button } from './Button/Button';
export { Checkbox } from './Checkbox/Checkbox';
export { Chip } from './Chip/Chip';
export {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from './FloatingButton/FloatingButton';
export { Hatching } from './Hatching/Hatching';
export { Icon } from './Icon/Icon';
export { IconButton } from './IconButton/IconButton';
export { LocalThumbnail } from './LocalThumbnail/LocalThumbnail';
export { Print } from './Print/Print';
export { ProgressBar } from './ProgressBar/ProgressBar';
export { RecyclingList } from './RecyclingList/RecyclingList';
export { RemoteImage } from './RemoteImage/RemoteImage';
export { Skeleton } from './Skeleton/Skeleton';
export { SkeletonGroup } from './SkeletonGroup/SkeletonGroup';
export { Spinner } from './Spinner/Spinner';
export { Switch } from './Switch/Switch';
export { Tag } from './Tag/Tag';
export { Text } from './Text/Text';
