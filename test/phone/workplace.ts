import { ApiCaller } from '../../dev/api-caller';
import { deviceOn, nodeFetch } from './app-process';
import { Phone } from './stand-ins/phone';

/** A company on the real server. The busy one is shared, so leave it as it is. */
export async function visitWorkplace(which: 'busy' | 'new') {
  const response = await nodeFetch(`${process.env.WORKPLACES_URL}/${which}`);
  const { apiUrl, people, pathParams } = await response.json();
  return {
    pathParams,
    callerFor: (audience) => new ApiCaller(apiUrl, people[audience].token),
    async phoneOf(audience) {
      const phone = new Phone();
      phone.buildSettings.apiUrl = apiUrl;
      if (people[audience])
        await deviceOn(phone).secrets.set('credential', JSON.stringify(people[audience]));
      return phone;
    },
  };
}
