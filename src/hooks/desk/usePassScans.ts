import {useState} from 'react';
import {readPassCode, type PassResult} from '../../domain/desk/pass';
import {newId} from '../../domain/ids';
import {asRefusal, type Refusal} from '../../domain/refusal';
import {useCall} from '../data/useCall';

const MOST_KEPT = 10;

/** With neither a result nor an error, the server has yet to answer. */
export interface PassScan {
  id: string;
  code: string;
  result?: PassResult;
  error?: Refusal;
}

/** The latest scans, newest first. No scan waits for the one before it. */
export function usePassScans(sessionId: string) {
  const scanPass = useCall('scanPass');
  const [scans, setScans] = useState<PassScan[]>([]);

  const replace = (answered: PassScan) =>
    setScans(all => all.map(one => (one.id === answered.id ? answered : one)));

  const scan = async (code: string) => {
    const started = {id: newId(), code};
    setScans(all =>
      [started, ...all.filter(one => one.code !== code)].slice(0, MOST_KEPT),
    );
    try {
      const userId = readPassCode(code);
      const result = await scanPass.mutateAsync({sessionId, userId});
      replace({...started, result});
    } catch (error) {
      replace({...started, error: asRefusal(error)});
    }
  };

  return {scans, scan};
}
