import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import { TabBar } from '@/features/shell/tab-bar';

export default function StoreTabs() {
  return (
    <TabBar
      tabs={[
        { name: 'leads', icon: Users },
        { name: 'quotes', icon: FileText },
        { name: 'orders', icon: Package },
        { name: 'sales', icon: ChartColumn },
        { name: 'me', icon: CircleUser },
      ]}
    />
  );
}
