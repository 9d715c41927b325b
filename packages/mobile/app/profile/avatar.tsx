export { EditAvatarScreen as default } from '../../components/profile/EditAvatarScreen';
