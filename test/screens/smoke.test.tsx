import { screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createTestApp, ACCOUNT_SESSION } from '../support/render';
import { renderPhoneScreen } from '../support/renderPhoneScreen';
import { mockRoute } from '../api/server';
import { client } from '@/apis/generated/client.gen';
test('x', async () => { const app = await createTestApp(ACCOUNT_SESSION); app.render(<App services={app.services}/>); await screen.findByText('Tablets');
mockRoute('get','/health',{a:1}); expect((await client.get({url:'/health'})).data).toEqual({a:1}) });
test('y', async () => { await renderPhoneScreen('TabletList', undefined); });
