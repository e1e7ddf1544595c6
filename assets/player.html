<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="strict-origin-when-cross-origin" />
    <title>Video player</title>
    <style>
      html,
      body,
      #player {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="player"></div>
    <!-- Generated from lib/services/player/page/main.ts by "npm run generate". -->
<script>"use strict";(()=>{var A=Object.defineProperty,E=Object.defineProperties;var I=Object.getOwnPropertyDescriptors;var g=Object.getOwnPropertySymbols;var R=Object.prototype.hasOwnProperty,_=Object.prototype.propertyIsEnumerable;var c=(a,e,t)=>e in a?A(a,e,{enumerable:!0,configurable:!0,writable:!0,value:t}):a[e]=t,v=(a,e)=>{for(var t in e||(e={}))R.call(e,t)&&c(a,t,e[t]);if(g)for(var t of g(e))_.call(e,t)&&c(a,t,e[t]);return a},f=(a,e)=>E(a,I(e));var i=(a,e,t)=>c(a,typeof e!="symbol"?e+"":e,t);var p={unstarted:-1,ended:0,playing:1,paused:2,buffering:3};var C=200,T=300,w=5e3;function P(a,e,t){let n=t.timeMs-e.timeMs,s=(t.sampledAtMs-e.sampledAtMs)*t.rate,r=Math.abs(t.timeMs-a.targetMs)<=C,l=(n<-T||n>s+T)&&t.timeMs<a.targetMs&&t.timeMs>=a.targetMs-2500,u=n>0&&t.sampledAtMs-a.requestedAtMs>w;return r||l||u}var y=200,d=15,S=4,D=new Map([[p.ended,"ended"],[p.playing,"playing"],[p.paused,"paused"],[p.buffering,"buffering"]]),m=class{constructor(e){i(this,"environment",e);i(this,"player");i(this,"state","unstarted");i(this,"isPauseRequested",!1);i(this,"isAdvancing",!1);i(this,"lastSample",{timeMs:0,sampledAtMs:0,rate:1});i(this,"pendingSeek",null);i(this,"seekId",0);i(this,"stopTimeMs",null);i(this,"pollTimer")}receiveCommand(e){var t,n,s;switch(e.type){case"load":return this.loadVideo(e.videoId,e.startMs);case"play":return this.isPauseRequested=!1,(t=this.player)==null?void 0:t.playVideo();case"pause":return this.pauseVideo();case"setRate":return(n=this.player)==null?void 0:n.setPlaybackRate(e.rate);case"seekTo":return this.seekId=e.seekId,this.pendingSeek={targetMs:e.timeMs,requestedAtMs:Date.now()},(s=this.player)==null||s.seekTo(e.timeMs/1e3,!0),this.schedulePoll(d);case"setStopTime":return this.stopTimeMs=e.stopTimeMs,this.schedulePoll(d)}}loadVideo(e,t){let{origin:n,createPlayer:s,postEvent:r}=this.environment;this.player=s({videoId:e,playerVars:{playsinline:1,enablejsapi:1,rel:0,origin:n,start:Math.floor(t/1e3)},events:{onReady:()=>r({type:"ready"}),onStateChange:({data:o})=>{var l;return this.handleStateChange((l=D.get(o))!=null?l:"unstarted")},onPlaybackRateChange:()=>this.schedulePoll(S),onAutoplayBlocked:()=>r({type:"autoplayBlocked"}),onError:({data:o})=>r({type:"error",code:o})}})}pauseVideo(){var e;this.isPauseRequested=!0,(e=this.player)==null||e.pauseVideo()}handleStateChange(e){this.state=e,this.isPauseRequested=!1,this.pollTime({forcesReport:!0}),this.environment.postEvent({type:"stateChange",state:e})}pollTime({forcesReport:e=!1}={}){if(!this.player||this.state==="unstarted")return;let t=this.lastSample,n={timeMs:this.player.getCurrentTime()*1e3,sampledAtMs:Date.now(),rate:this.player.getPlaybackRate()};this.lastSample=n;let s=this.pendingSeek!==null;if(this.pendingSeek&&!P(this.pendingSeek,t,n))return this.schedulePoll(d);this.pendingSeek=null;let r=this.stopTimeMs!==null&&(n.timeMs>=this.stopTimeMs||this.state==="ended");r&&(this.stopTimeMs=null,this.pauseVideo());let o=n.timeMs!==t.timeMs,l=this.isAdvancing;this.isAdvancing=this.state==="playing"&&!this.isPauseRequested&&o,this.schedulePoll(this.getPollDelayMs());let{isAdvancing:u,seekId:M}=this;(e||s||l||o)&&this.environment.postEvent(f(v({type:"time"},n),{isAdvancing:u,seekId:M})),r&&this.environment.postEvent({type:"stopTimeReached",seekId:M})}getPollDelayMs(){if(this.state!=="playing")return y;if(!this.isAdvancing)return d;if(this.stopTimeMs===null)return y;let e=(this.stopTimeMs-this.lastSample.timeMs)/this.lastSample.rate;return Math.min(y,Math.max(S,Math.ceil(e)))}schedulePoll(e){this.stopPolling(),this.pollTimer=setTimeout(()=>this.pollTime(),e)}stopPolling(){clearTimeout(this.pollTimer)}};function h(a){window.ReactNativeWebView.postMessage(JSON.stringify(a))}var b=new m({origin:window.origin,createPlayer:a=>new window.YT.Player("player",a),postEvent:h});window.receiveCommand=a=>b.receiveCommand(a);window.onYouTubeIframeAPIReady=()=>h({type:"pageLoaded"});window.onIframeApiError=()=>h({type:"error",code:null});window.addEventListener("pagehide",()=>b.stopPolling());})();
</script>
    <script src="https://www.youtube.com/iframe_api" onerror="onIframeApiError()"></script>
  </body>
</html>
