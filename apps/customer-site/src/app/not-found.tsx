import { NoticePage } from '../components/notice-page';

export default function NotFound() {
  return <NoticePage kind="unknown" />;
}
