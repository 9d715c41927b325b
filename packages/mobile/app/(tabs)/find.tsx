export { FindScreen as default } from '../../components/discovery/FindScreen';
