import { exportWeb } from '@/dev/scripts/exportWeb';

export default async function build() {
  await exportWeb();
}
