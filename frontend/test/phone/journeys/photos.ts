import { File, Paths } from 'expo-file-system';
import { phone } from '../fakes/phone';
import { backstage } from '../support/send';
import { find, moveIn, openTab, see, tap, type } from '../support/user';

test('a denied permission is explained and the form still works; once granted, the photo is sent', async () => {
  const { mette, path } = await moveIn();
  async function beginPost(title) {
    await tap('New post');
    await type('Title', title);
    await type('Text', 'By the bicycle shed.');
  }

  await openTab('Board');
  await beginPost('Lost keys');
  await tap('Choose photo');
  await see(/may not see your photos/);
  await tap('Take photo');
  await see(/may not use the camera/);
  await tap('Open Settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  await tap('Post');
  await see('Lost keys');

  const picture = new File(Paths.cache, 'picture.jpg');
  picture.write(await backstage('photo'), { encoding: 'base64' });
  phone.picture = picture.uri;
  phone.allowed.add('camera');
  await beginPost('Found keys');
  await tap('Take photo');
  await find('button', /^Remove /);
  await tap('Post');
  await see('Found keys');

  const { items } = await backstage('api', mette, 'get', `${path}/posts`);
  expect(items.map(({ title, image_paths }) => [title, image_paths.length])).toEqual([
    ['Found keys', 1],
    ['Lost keys', 0],
  ]);
});
